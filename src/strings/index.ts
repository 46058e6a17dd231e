import {alerts} from './alerts';
import {backup} from './backup';
import {certificates} from './certificates';
import {charts} from './charts';
import {coldChain} from './coldChain';
import {common} from './common';
import {devices} from './devices';
import {discovery} from './discovery';
import {files} from './files';
import {firmware} from './firmware';
import {help} from './help';
import {history} from './history';
import {logs} from './logs';
import {phone} from './phone';
import {records} from './records';
import {report} from './report';
import {samples} from './samples';
import {settings} from './settings';
import {setup} from './setup';
import {siteReport} from './siteReport';
import {sites} from './sites';
import {tankFindings} from './tankFindings';
import {tanks} from './tanks';
import {watch} from './watch';

/** Every text that a person reads, nested by the part of the app that shows it. */
export const strings = {
  alerts,
  backup,
  certificates,
  charts,
  coldChain,
  common,
  devices,
  discovery,
  files,
  firmware,
  help,
  history,
  logs,
  phone,
  records,
  report,
  samples,
  settings,
  setup,
  siteReport,
  sites,
  tankFindings,
  tanks,
  watch,
};
