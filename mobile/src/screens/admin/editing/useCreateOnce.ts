import { differences } from '@church-directory/core';
import { useRef } from 'react';
import { ApiError } from '@/api/ApiError';
import { uniqueKey } from '@/api/uniqueKey';

interface Steps<Values, Row> {
  create: (idempotencyKey: string) => Promise<Row>;
  amend: (changes: Partial<Values>, created: Row) => Promise<Row>;
}

interface CreateOnce<Values> {
  send: <Row>(values: Values, steps: Steps<Values, Row>) => Promise<Row>;
  /** The values of the tries that the server may have taken without saying so. */
  unanswered: () => Values[];
  /** Makes the next try a record of its own. */
  forget: () => void;
}

const firstTry = <Values>() => ({ key: uniqueKey(), unanswered: [] as Values[] });

/**
 * Makes one record of all the tries of a form. After a lost reply the server answers with the record
 * that it has, and whatever was typed since is then saved onto it.
 */
export function useCreateOnce<Values extends object>(): CreateOnce<Values> {
  const tries = useRef(firstTry<Values>());
  const forget = () => void (tries.current = firstTry());
  return {
    forget,
    unanswered: () => tries.current.unanswered,
    async send(values, { create, amend }) {
      const { key, unanswered } = tries.current;
      const changes: Partial<Values> = {};
      for (const earlier of unanswered) Object.assign(changes, differences(earlier, values)?.after);
      try {
        const created = await create(key);
        const saved = Object.keys(changes).length > 0 ? await amend(changes, created) : created;
        forget();
        return saved;
      } catch (error) {
        if (!(error instanceof ApiError) || error.isTemporary) unanswered.push(values);
        throw error;
      }
    },
  };
}
