import type { Logger } from 'pino';
import { systemClock, type Clock } from './adapters/clock';
import { smtpMailer, terminalMailer, type Mailer } from './adapters/mailer';
import type { Config } from './config';
import { ChangeBus } from './db/changeBus';
import { openDatabase, type Database, type Opening } from './db/database';
import { GroupCommit } from './db/groupCommit';
import type { Db } from './db/tables';
import type { Submission } from './features/reports/acceptReport';
import { fileReports } from './features/reports/fileReports';
import type { Created } from './http/api';
import { Audience } from './records/lines/audience';
import { OpenAsks } from './records/asks/openAsks';
import type { LineRow } from './records/lines/pin';
import { Sessions } from './records/people/sessions';
import { createProviders, type Providers } from './features/identity/providers';
import { Forecasts } from './records/forecasts/forecasts';
import { SecondOpinions } from './records/forecasts/secondOpinions';
import { LiveMap } from './records/liveMap/liveMap';
import { PlaceDirectory } from './features/places/placeDirectory';
import { ReportLogs } from './records/lines/reportLog';
import { AlertQueue } from './features/saved/alertQueue';
import { alertSavers } from './features/saved/alerts';
import { PolledInboxes } from './features/notifications/polledInboxes';
import { createLogger } from './log';

/** What every service is given. */
export interface AppContext {
  config: Config;
  /** True only under the `demo` command; no setting turns it on. */
  isDemo: boolean;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  providers: Providers;
  database: Database;
  db: Db;
  changes: ChangeBus;
  sessions: Sessions;
  polledInboxes: PolledInboxes;
  liveMap: LiveMap;
  openAsks: OpenAsks;
  audience: Audience;
  forecasts: Forecasts;
  secondOpinions: SecondOpinions;
  places: PlaceDirectory;
  reportLogs: ReportLogs;
  reportQueue: GroupCommit<Submission, Created<LineRow>>;
  alerts: AlertQueue;
}

export type ContextOverrides = Partial<Pick<AppContext, 'isDemo' | 'clock' | 'log' | 'mailer'>>;

/** Opens the database. Memory stays empty until a server starts following changes. */
export async function createContext(
  config: Config,
  overrides: ContextOverrides = {},
  opening?: Opening,
): Promise<AppContext> {
  const { isDemo = false, clock = systemClock, log = createLogger(config.LOG_LEVEL) } = overrides;
  const providers = createProviders(config, { clock, log });
  const database = await openDatabase(config, log, opening);
  const liveMap = new LiveMap(clock);
  const forecasts = new Forecasts(database.db);
  const places = new PlaceDirectory();
  const context: AppContext = {
    config,
    isDemo,
    clock,
    log,
    mailer:
      overrides.mailer ??
      (config.SMTP_URL ? smtpMailer(config.SMTP_URL, config.MAIL_FROM) : terminalMailer),
    providers,
    database,
    db: database.db,
    changes: new ChangeBus(config.DATABASE_URL, log),
    sessions: new Sessions(database.db, clock),
    polledInboxes: new PolledInboxes(database.db, clock),
    liveMap,
    openAsks: new OpenAsks({ db: database.db, clock, places }),
    audience: new Audience(),
    forecasts,
    secondOpinions: new SecondOpinions(forecasts, liveMap, clock),
    places,
    reportLogs: new ReportLogs(database.db),
    reportQueue: new GroupCommit((group) => fileReports(context, group), database.embedded ? 1 : 2),
    alerts: new AlertQueue((lineId) => alertSavers(context, lineId), log),
  };
  return context;
}
