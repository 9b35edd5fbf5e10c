import {activityScreens} from '../screens/activity/routes';
import {authScreens} from '../screens/auth/routes';
import {documentsScreens} from '../screens/documents/routes';
import {draftsScreens} from '../screens/drafts/routes';
import {editorScreens} from '../screens/editor/routes';
import {handoverScreens} from '../screens/handover/routes';
import {homeScreens} from '../screens/home/routes';
import {importsScreens} from '../screens/imports/routes';
import {inspectionScreens} from '../screens/inspection/routes';
import {listsScreens} from '../screens/lists/routes';
import {membersScreens} from '../screens/members/routes';
import {partnersScreens} from '../screens/partners/routes';
import {printScreens} from '../screens/print/routes';
import {productsScreens} from '../screens/products/routes';
import {reportsScreens} from '../screens/reports/routes';
import {settingsScreens} from '../screens/settings/routes';
import {staffScreens} from '../screens/staff/routes';
import {stockScreens} from '../screens/stock/routes';
import {warningsScreens} from '../screens/warnings/routes';

export const screens = {
  ...activityScreens,
  ...authScreens,
  ...documentsScreens,
  ...draftsScreens,
  ...editorScreens,
  ...handoverScreens,
  ...homeScreens,
  ...importsScreens,
  ...inspectionScreens,
  ...listsScreens,
  ...membersScreens,
  ...partnersScreens,
  ...printScreens,
  ...productsScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...staffScreens,
  ...stockScreens,
  ...warningsScreens,
};
