import { useDialog } from '@/contexts/DialogContext';
import { type LocalDataChoice } from '@/domain/account/account';
import { describeRemoval } from '@/domain/account/removalWarnings';
import { useReadLocalOnlyData } from '@/hooks/useAccount';

type ConfirmSwitch = (previousEmail: string, email: string) => Promise<LocalDataChoice | null>;

export function useConfirmAccountSwitch(): ConfirmSwitch {
  const { showDialog } = useDialog();
  const readLocalOnlyData = useReadLocalOnlyData();

  return async (previousEmail, email) =>
    showDialog<LocalDataChoice>({
      title: 'This is a different account',
      message: describeRemoval(
        `The data on this phone came from ${previousEmail}. Merge it into ${email}, or replace it with that account's data.`,
        'If you replace it',
        await readLocalOnlyData(),
      ),
      actions: [
        { value: 'keep', label: 'Merge into this account' },
        { value: 'remove', label: 'Replace phone data', variant: 'destructive' },
      ],
    });
}
