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
      title: 'Different account',
      message: describeRemoval(
        `This phone has data from ${previousEmail}. Merge it into ${email}, or replace it.`,
        'If you replace it',
        await readLocalOnlyData(),
      ),
      actions: [
        { value: 'keep', label: 'Merge into this account' },
        { value: 'remove', label: 'Replace phone data', variant: 'destructive' },
      ],
    });
}
