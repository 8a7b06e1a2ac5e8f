import { noticeJobs } from '../../src/jobs/notices';

export const runJob = (name, context) => noticeJobs.find((job) => job.name === name).run(context);

export const noticesOf = async (user) => (await user.get('/sync')).body.notices;

export async function addGroup(church, people) {
  const { body: group } = await church.admin.post('/admin/groups', {
    name: 'Choir',
    type: 'ministry',
  });
  for (const { id } of people)
    await church.admin.put(`/admin/groups/${group.id}/members/${id}`, { isLeader: false });
  return group;
}

export const showBirthdays = (church, visible) =>
  church.admin.put('/admin/visibility', { field: 'birthday', role: 'member', visible });
