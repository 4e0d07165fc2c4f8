import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import {
  Button,
  ButtonRow,
  DetailCard,
  DetailHeader,
  Grid,
  HeroBanner,
  Loaded,
  Screen,
  useDisclosure,
} from '../../../shared/ui';
import { MaterialSheet } from '../components/MaterialSheet';
import { MovementList } from '../components/MovementList';
import { MovementSheet } from '../components/MovementSheet';
import { useMaterialDetail } from '../hooks/useMaterialDetail';

export function MaterialScreen(): ReactElement {
  const { t } = useTranslation();
  const { source, texts, recording, leave } = useMaterialDetail();
  const editing = useDisclosure();
  return (
    <Screen
      header={
        <DetailHeader
          title={source.data?.name ?? t('stock.material')}
          onEdit={source.data && editing.open}
        />
      }
      footer={
        source.data && (
          <ButtonRow>
            <Button variant="secondary" {...recording.button('receive')} />
            <Button {...recording.button('issue')} />
          </ButtonRow>
        )
      }
    >
      <Loaded source={source}>
        {material => (
          <>
            <MovementList
              filter={{ materialId: material.id }}
              header={
                <Grid columns={{ phone: 1, desk: 2 }}>
                  <View className="gap-3">
                    <HeroBanner
                      eyebrow={t('stock.onHand')}
                      figure={texts.onHand(material)}
                      caption={`${t('stock.reorderAt', { level: texts.reorderLevel(material) })} · ${texts.cover(material)}`}
                    />
                    <Slot name="material" props={{ material }} />
                  </View>
                  <View className="gap-3">
                    <DetailCard
                      rows={[
                        {
                          label: t('stock.stockValue'),
                          value: texts.value(material),
                        },
                        {
                          label: t('stock.averageRate'),
                          value: texts.averageRate(material),
                        },
                        {
                          label: t('stock.wastage'),
                          value: material.wastagePct
                            ? texts.wastage(material)
                            : `– ${t('stock.nothingIssued')}`,
                        },
                      ]}
                    />
                    <ButtonRow>
                      <Button
                        variant="secondary"
                        {...recording.button('return')}
                      />
                      <Button
                        variant="secondary"
                        {...recording.button('wastage')}
                      />
                    </ButtonRow>
                  </View>
                </Grid>
              }
            />
            {editing.isOpen && (
              <MaterialSheet
                material={material}
                onRemoved={leave}
                onClose={editing.close}
              />
            )}
            {recording.sheet && <MovementSheet {...recording.sheet} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
