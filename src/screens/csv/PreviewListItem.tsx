import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { type BadgeProps } from '@/components/Badge';
import { FirmLogo } from '@/components/FirmLogo';
import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { Touchable } from '@/components/Touchable';
import { useCurrentTime } from '@/contexts/ClockContext';
import { isSelectableRow, type PreviewRow } from '@/domain/csv/previewRow';
import { formatDateTime } from '@/domain/dates/formatDate';
import { STAGE_LABELS } from '@/domain/pipeline/stage';
import { joinDetails } from '@/domain/text/joinDetails';

interface PreviewListItemProps {
  row: PreviewRow;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function formatSubtitle({ status, rowNumber, contact, entry }: PreviewRow, now: number): string {
  return joinDetails(
    status !== 'new' && `Row ${rowNumber}`,
    contact?.role,
    contact?.company,
    entry && STAGE_LABELS[entry.stage],
    entry && entry.followUpAt !== null && formatDateTime(entry.followUpAt, now),
  );
}

function getLinkBadge({ contact, entry }: PreviewRow): BadgeProps | undefined {
  const linkStyle = { tone: 'success', icon: 'link-outline' } as const;
  if (contact?.firmId || entry?.firmId) return { ...linkStyle, label: 'Directory firm' };
  if (contact?.pipelineEntryId) return { ...linkStyle, label: 'In your pipeline' };
  if (contact?.headhunterId) return { ...linkStyle, label: 'Headhunter' };
  return entry && { label: 'Custom firm' };
}

export function PreviewListItem({ row, isSelected, onChange }: PreviewListItemProps): ReactElement {
  const { title, message, entry } = row;
  const subtitle = formatSubtitle(row, useCurrentTime());
  const messageText = message !== undefined && (
    <AppText variant="caption" color={row.status === 'rejected' ? 'danger' : 'warning'}>
      {message}
    </AppText>
  );
  const logo = entry && <FirmLogo name={title} firmId={entry.firmId} />;
  if (!isSelectableRow(row)) {
    return (
      <ListItem title={title} subtitle={subtitle} maxLineCount={2} leading={logo}>
        {messageText}
      </ListItem>
    );
  }

  const badge = row.status === 'new' ? getLinkBadge(row) : undefined;
  return (
    <Touchable
      role="checkbox"
      label={[title, subtitle, badge?.label, message].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
    >
      <ListItem
        title={title}
        subtitle={subtitle}
        maxLineCount={2}
        status={badge}
        leading={logo ?? <Avatar name={title} />}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'neutral' : 'secondary'}
          />
        }
      >
        {messageText}
      </ListItem>
    </Touchable>
  );
}
