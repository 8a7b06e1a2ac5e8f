-- The `Caller` of services/caller.ts. Every request asks for it, and as a function it is planned
-- once per connection; planning the join would take longer than running it.
CREATE FUNCTION caller_of(session_id text) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT json_build_object(
      'id', u."id", 'email', u."email", 'churchId', u."churchId", 'personId', u."personId",
      'role', u."role", 'status', u."status", 'language', u."language",
      'birthdayAlerts', u."birthdayAlerts",
      'announcementAlerts', u."announcementAlerts",
      'announcementEmails', u."announcementEmails",
      'church', (
        SELECT json_build_object(
          'id', c."id", 'name', c."name", 'timeZone', c."timeZone", 'joinCode', c."joinCode",
          'stamp', extract(epoch FROM c."stamp") * 1000,
          'resetStamp', extract(epoch FROM c."resetStamp") * 1000)
        FROM "Church" c WHERE c."id" = u."churchId"),
      'hiddenFields', ARRAY(
        SELECT v."field" FROM "FieldVisibility" v
        WHERE v."churchId" = u."churchId" AND v."role" = u."role" AND NOT v."visible"
        ORDER BY v."field"),
      'followedPersonIds', ARRAY(
        SELECT f."personId" FROM "BirthdayFollow" f WHERE f."userId" = u."id"
        ORDER BY f."personId"))
    FROM "Session" s JOIN "User" u ON u."id" = s."userId"
    WHERE s."id" = session_id AND u."status" <> 'suspended'
  );
END $$;
