import backup from './backup.json';
import clock from './clock.json';
import common from './common.json';
import currentMedicines from './currentMedicines.json';
import doses from './doses.json';
import errors from './errors.json';
import history from './history.json';
import importCatalog from './import.json';
import insights from './insights.json';
import lock from './lock.json';
import medicineEditor from './medicineEditor.json';
import medicineList from './medicineList.json';
import medicineOverview from './medicineOverview.json';
import medicines from './medicines.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import pauses from './pauses.json';
import profile from './profile.json';
import readings from './readings.json';
import regimenChange from './regimenChange.json';
import report from './report.json';
import settings from './settings.json';
import today from './today.json';
import units from './units.json';

export const es = {
  backup,
  clock,
  common,
  currentMedicines,
  doses,
  errors,
  history,
  import: importCatalog,
  insights,
  lock,
  medicineEditor,
  medicineList,
  medicineOverview,
  medicines,
  navigation,
  notifications,
  pauses,
  profile,
  readings,
  regimenChange,
  report,
  settings,
  today,
  units,
};
