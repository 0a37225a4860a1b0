import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Column } from '@/components/Layout';
import { MarkdownText } from '@/components/MarkdownText';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type Deal } from '@/domain/deals/deal';
import { calculateDealLbo, findLboWarning, FIXED_ASSUMPTIONS } from '@/domain/deals/dealLbo';
import { formatFigure } from '@/domain/deals/figure';
import { type LboBasis } from '@/domain/deals/lboBasis';
import {
  createLboFormSchema,
  HOLD_YEARS_OPTIONS,
  LBO_FIELD_NAMES,
  LBO_FIELDS,
  toLboFormValues,
} from '@/domain/deals/lboForm';
import { buildValueBridgeBars } from '@/domain/lbo/solution/buildValueBridgeBars';
import { formatMultiple } from '@/domain/numbers/formatNumber';
import { useSaveLboOverrides } from '@/hooks/useDeals';

import { FieldGrid } from './FieldGrid';
import { LboReturns } from './LboReturns';
import { SIGNED_KEYBOARD_PROPS } from './signedKeyboardProps';
import { FormNumberField } from '../common/FormNumberField';
import { FormScreen } from '../common/FormScreen';
import { ValueBridgeChart } from '../lbo/ValueBridgeChart';

/** Recalculates on every keystroke. Saving keeps the changed assumptions with the deal. */
export function LboForm({ deal, basis }: { deal: Deal; basis: LboBasis }): ReactElement {
  const saveLboOverrides = useSaveLboOverrides();
  const schema = createLboFormSchema(basis);
  const form = useForm({
    defaultValues: toLboFormValues(basis, deal.lboOverrides),
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const { control, reset, trigger } = form;
  const overrides = schema.safeParse(useWatch({ control })).data;
  const lbo = overrides && calculateDealLbo(basis, overrides);
  const warning = lbo && findLboWarning(lbo.result);

  // An edit to the deal's figures can invalidate a saved override.
  useEffect(() => {
    void trigger();
  }, [trigger]);

  function resetAssumptions(): void {
    reset(toLboFormValues(basis, {}), { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title="As an LBO"
      form={form}
      onSave={(lboOverrides) => saveLboOverrides({ id: deal.id, lboOverrides })}
    >
      <Column gap="md">
        <Column>
          <AppText variant="title" role="heading">
            {deal.codeName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {`Bought for ${formatFigure({ value: deal.enterpriseValue, unit: 'money' })}, or ${formatMultiple(basis.entryMultiple)} EBITDA`}
          </AppText>
        </Column>
        <LboReturns result={lbo?.result} />
        <Section title="Assumptions" action={{ label: 'Reset', onPress: resetAssumptions }}>
          <FieldGrid>
            {LBO_FIELD_NAMES.map((name) => (
              <FormNumberField
                {...SIGNED_KEYBOARD_PROPS}
                key={name}
                control={control}
                name={name}
                label={LBO_FIELDS[name].label}
                unit={LBO_FIELDS[name].unit}
                returnKeyType="done"
              />
            ))}
          </FieldGrid>
        </Section>
      </Column>
      <Controller
        control={control}
        name="holdYears"
        render={({ field }) => (
          <Field label="Years held">
            <SegmentedControl
              label="Years held"
              options={HOLD_YEARS_OPTIONS.map((value) => ({ value, label: String(value) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Column gap="md">
        {warning && <Banner tone="warning" icon="warning-outline" {...warning} />}
        {lbo && lbo.result.exit.exitEquity > 0 && (
          <ValueBridgeChart bars={buildValueBridgeBars(lbo.assumptions, lbo.result)} />
        )}
        <Card title="Also assumed">
          <MarkdownText variant="small">
            {FIXED_ASSUMPTIONS.map((assumption) => `- ${assumption}`).join('\n')}
          </MarkdownText>
        </Card>
      </Column>
    </FormScreen>
  );
}
