import { Mutex } from 'async-mutex';
import { uniqueKey } from '@/api/uniqueKey';
import { currentLanguage } from '@/i18n';
import { devicePlatform, readDeviceToken } from '@/platform/alertAccess';
import { alerts } from '@/platform/alerts';
import { reportUnexpected } from '@/platform/reportError';
import { storage } from '@/platform/storage';
import { checkAlertPermission } from './alertPermission';
import { planAlerts, type AlertPlan, type AlertRecord, type AlertSituation } from './alertPlan';
import { followedIds } from '@/stores/queue/follows';
import { LocalPushGateway, type PushGateway } from './pushGateway';
import { useQueue } from '@/stores/queue/queue';
import { parseStored } from '@/stores/readJson';
import { useSync } from '@/stores/copy/sync';
import { withUserStorage } from '@/stores/session/userStorage';

const FORMAT = 1;
const RECORD_KEY = 'alerts';
const INSTALLATION_KEY = 'installation';

let gateway: PushGateway = new LocalPushGateway();
let registration: Promise<void> | null = null;
let isFirstSinceLaunch = true;
const turns = new Mutex();

/** A failed turn loses nothing: the notice is still listed, and the next one mends the schedule. */
function inTurn(task: () => Promise<void>): Promise<void> {
  return turns.runExclusive(task).catch(reportUnexpected);
}

/** It takes its turn, so nothing that is under way can be scheduled after it. */
export function clearAlerts(): Promise<void> {
  gateway = new LocalPushGateway();
  registration = null;
  return inTurn(() => alerts.clear());
}

function parseRecord(text: string | undefined): AlertRecord | null {
  const record = parseStored<AlertRecord & { format: number }>(text);
  return record?.format === FORMAT ? record : null;
}

/** The record is written under the storage lock before anything sounds, so one tab alone gets each notice. */
function commitPlan(situation: AlertSituation): Promise<AlertPlan> {
  return withUserStorage(async (own) => {
    const stored = await own.get(RECORD_KEY);
    const plan = planAlerts(parseRecord(stored), situation);
    const text = JSON.stringify({ format: FORMAT, ...plan.record });
    if (text !== stored) await own.set(RECORD_KEY, text);
    return plan;
  });
}

async function installationId(): Promise<string> {
  const stored = await storage.get(INSTALLATION_KEY);
  if (stored) return stored;
  const id = uniqueKey();
  await storage.set(INSTALLATION_KEY, id);
  return id;
}

async function register(): Promise<void> {
  const token = (await readDeviceToken()) ?? (await installationId());
  await gateway.registerDevice(token, devicePlatform);
}

async function deliver(): Promise<void> {
  const [permission, waiting] = await Promise.all([checkAlertPermission(), alerts.waiting()]);
  const { copy } = useSync.getState();
  if (!copy) return;
  const isPermitted = permission === 'granted';
  if (isPermitted) {
    registration ??= register().catch((error: unknown) => {
      registration = null;
      reportUnexpected(error);
    });
  }

  const { show, unschedule, schedule } = await commitPlan({
    copy,
    followed: followedIds(copy.follows, useQueue.getState().entries),
    waiting,
    mayHaveBeenDropped: isFirstSinceLaunch,
    scheduleLimit: alerts.scheduleLimit,
    isPermitted,
    language: currentLanguage(),
    now: Date.now(),
  });
  const { userId } = copy.viewer;
  for (const id of unschedule) await alerts.unschedule(id);
  for (const { id, title, body } of show) await gateway.send({ userId, noticeId: id }, title, body);
  for (const { personId, date } of schedule) await gateway.scheduleLocal(personId, date);
  isFirstSinceLaunch = false;
}

/** Sounds the notices that are new to this device, and keeps its birthday alerts in step. It never rejects. */
export function deliverNotices(): Promise<void> {
  return inTurn(deliver);
}
