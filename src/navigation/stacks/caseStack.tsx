import { CaseCheckScreen } from '@/screens/cases/CaseCheckScreen';
import { CaseScreen } from '@/screens/cases/CaseScreen';
import { CaseStatementsScreen } from '@/screens/cases/CaseStatementsScreen';
import { CaseVaultScreen } from '@/screens/cases/CaseVaultScreen';

import { type LinkPaths, RootStack } from '../routes';

export type CaseParamList = {
  Cases: undefined;
  Case: { caseId: string };
  CaseCheck: { caseId: string };
  CaseStatements: { caseId: string };
};

export const casePaths: LinkPaths = {
  Cases: 'cases',
  Case: 'cases/:caseId',
  CaseCheck: 'cases/:caseId/check',
};

export const caseScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Cases" component={CaseVaultScreen} />
    <RootStack.Screen name="Case" component={CaseScreen} />
    <RootStack.Screen name="CaseCheck" component={CaseCheckScreen} />
    <RootStack.Screen name="CaseStatements" component={CaseStatementsScreen} />
  </RootStack.Group>
);
