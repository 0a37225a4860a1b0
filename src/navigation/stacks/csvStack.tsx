import { ExportScreen } from '@/screens/csv/ExportScreen';
import { ImportScreen } from '@/screens/csv/ImportScreen';

import { type LinkPaths, RootStack } from '../routes';

export type CsvParamList = {
  Import: undefined;
  Export: undefined;
};

export const csvPaths: LinkPaths = {
  Import: 'import',
  Export: 'export',
};

export const csvScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Import" component={ImportScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
  </RootStack.Group>
);
