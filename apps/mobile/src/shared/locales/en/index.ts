import { admin } from "./admin";
import { atmDetail } from "./atm-detail";
import { atms } from "./atms";
import { auth } from "./auth";
import { banks } from "./banks";
import { common } from "./common";
import { errors } from "./errors";
import { format } from "./format";
import { imports } from "./imports";
import { map } from "./map";
import { moderation } from "./moderation";
import { nearby } from "./nearby";
import { operator } from "./operator";
import { operatorAccounts } from "./operator-accounts";
import { photos } from "./photos";
import { reports } from "./reports";
import { settings } from "./settings";
import { shell } from "./shell";
import { statistics } from "./statistics";
import { suggestions } from "./suggestions";

export const en = {
  admin,
  atmDetail,
  atms,
  auth,
  banks,
  common,
  errors,
  format,
  imports,
  map,
  moderation,
  nearby,
  operator,
  operatorAccounts,
  photos,
  reports,
  settings,
  shell,
  statistics,
  suggestions,
};
