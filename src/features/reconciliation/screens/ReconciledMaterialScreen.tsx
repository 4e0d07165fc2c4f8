import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  BelowTheFold,
  Button,
  DetailHeader,
  Grid,
  HeroBanner,
  Loaded,
  Notice,
  RowCard,
  Screen,
  ScrollBody,
  Section,
} from '../../../shared/ui';
import { ReconciliationCards } from '../components/ReconciliationCards';
import { useReconciledMaterial } from '../hooks/useReconciledMaterial';

export function ReconciledMaterialScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useReconciledMaterial();
  return (
    <Screen
      header={
        <DetailHeader
          title={vm.source.data?.materialName ?? t('reconciliation.title')}
        />
      }
    >
      <ScrollBody>
        <Loaded source={vm.source}>
          {material => (
            <>
              <HeroBanner
                eyebrow={t('reconciliation.lost')}
                figure={formats.money(material.lossCost)}
                caption={vm.pillOf(material).label}
              />
              <ReconciliationCards material={material} />
              {material.contractors.length > 0 && (
                <Section title={t('reconciliation.contractors')}>
                  {material.contractors.some(vm.isChargeable) && (
                    <Notice
                      tone="neutral"
                      text={t('reconciliation.unusedHint')}
                    />
                  )}
                  <BelowTheFold>
                    <Grid columns={{ phone: 1, desk: 2 }}>
                      {material.contractors.map(use => (
                        <RowCard
                          key={use.partyId}
                          title={use.partyName}
                          subtitle={vm.summaryOf(use, material.unit)}
                          amount={
                            use.excessQty === '0'
                              ? null
                              : formats.quantity(use.excessQty, material.unit)
                          }
                          pill={vm.pillOf(use)}
                          strip={
                            use.chargedQty === '0'
                              ? undefined
                              : {
                                  tone: 'moving',
                                  text: t('reconciliation.charged', {
                                    qty: formats.quantity(
                                      use.chargedQty,
                                      material.unit,
                                    ),
                                  }),
                                }
                          }
                        >
                          {vm.isChargeable(use) && (
                            <Button
                              variant="secondary"
                              label={t('reconciliation.charge', {
                                amount: formats.money(use.chargeableCost),
                              })}
                              isBusy={vm.isBusy}
                              onPress={() => vm.charge(use)}
                            />
                          )}
                        </RowCard>
                      ))}
                    </Grid>
                  </BelowTheFold>
                </Section>
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
