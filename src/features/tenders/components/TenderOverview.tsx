import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import {
  tenderApi,
  type Bid,
  type Tender,
} from '../../../../core/contracts/tenders';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailCard,
  FormSheet,
  Grid,
  HeroBanner,
  MenuRow,
  Notice,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { PartyField } from '../../parties';
import type { TenderViewModel } from '../hooks/useTender';
import { AwardSheet } from './AwardSheet';
import { BidCard } from './BidCard';
import { BidSheet } from './BidSheet';

const bidder = tenderApi.previewBid.input.pick({ partyId: true });

export function TenderOverview({
  tender,
  vm,
}: {
  tender: Tender;
  vm: TenderViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const entering = useDisclosure<{ bid?: Bid }>();
  const importing = useDisclosure();
  const awarding = useDisclosure<string>();
  const { bids, workOrderId, awardedTo, awardedAt } = tender;
  const leader = bids.find(bid =>
    awardedTo ? bid.partyId === awardedTo : bid.rank === 1,
  );
  const toAward = bids.find(bid => bid.partyId === awarding.value);
  const leaderLabel = awardedTo
    ? 'tenders.states.awarded'
    : 'tenders.lowestBid';
  return (
    <>
      <HeroBanner
        eyebrow={t(leader ? leaderLabel : 'tenders.boqValue')}
        figure={formats.money(leader?.total ?? tender.boqTotal)}
        caption={leader?.partyName}
      />
      {workOrderId ? (
        <MenuRow
          icon={FileText}
          label={t('tenders.openOrder')}
          onPress={() => vm.openOrder(workOrderId)}
        />
      ) : (
        <Toolbar
          actions={[
            {
              icon: Plus,
              label: t('tenders.enterBid'),
              onPress: () => entering.open({}),
            },
            {
              icon: Upload,
              label: t('tenders.importBid'),
              onPress: importing.open,
            },
          ]}
        />
      )}
      {bids.length === 0 ? (
        <Notice tone="neutral" text={t('tenders.noBids')} />
      ) : (
        <Grid columns={{ phone: 1, desk: 3 }}>
          {bids.map(bid => (
            <BidCard
              key={bid.partyId}
              bid={bid}
              isAwarded={bid.partyId === awardedTo}
              onEdit={vm.isOpen ? () => entering.open({ bid }) : undefined}
              onAward={
                vm.isAwarder ? () => awarding.open(bid.partyId) : undefined
              }
            />
          ))}
        </Grid>
      )}
      <DetailCard
        title={t('tenders.numbered', { number: tender.number })}
        rows={[
          {
            label: t('tenders.boqValue'),
            value: formats.money(tender.boqTotal),
          },
          tender.lowestByLine && {
            label: t('tenders.lowestByLine'),
            value: formats.money(tender.lowestByLine),
          },
          awardedAt && {
            label: t('tenders.states.awarded'),
            value: formats.dayAndTime(awardedAt),
          },
          awardedAt && {
            label: t('tenders.awardedBy'),
            value: tender.awardedByName ?? t('common.deletedUser'),
          },
          tender.awardReason && {
            label: t('common.reason'),
            value: tender.awardReason,
          },
        ]}
      />
      {vm.isOpen && (
        <MenuRow
          icon={FileSpreadsheet}
          label={t('tenders.form')}
          hint={t('tenders.formHint')}
          onPress={vm.shareForm}
        />
      )}
      {(vm.isOpen || vm.isAwarder) && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(vm.isOpen ? 'tenders.remove' : 'tenders.reopen')}
            onPress={vm.isOpen ? vm.remove : vm.reopen}
          />
        </ButtonRow>
      )}
      {entering.value && (
        <BidSheet
          tender={tender}
          bid={entering.value.bid}
          onClose={entering.close}
        />
      )}
      {toAward && (
        <AwardSheet
          tenderId={tender.id}
          bid={toAward}
          onClose={awarding.close}
        />
      )}
      {importing.isOpen && (
        <FormSheet
          title={t('tenders.importBid')}
          submitLabel={t('tenders.next')}
          schema={bidder}
          initialValues={{}}
          onSubmit={async ({ partyId }) => vm.importBid(partyId)}
          onClose={importing.close}
        >
          <PartyField name="partyId" label={t('tenders.bidder')} />
        </FormSheet>
      )}
    </>
  );
}
