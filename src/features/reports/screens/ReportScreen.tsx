import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REPORT_FORMATS } from '../../../../core/contracts/reports';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import {
  BelowTheFold,
  Button,
  DetailHeader,
  Loaded,
  Screen,
  ScrollBody,
  useDisclosure,
} from '../../../shared/ui';
import { TemplateSheet } from '../../reportTemplates';
import { Preview } from '../components/Preview';
import { ReportScope } from '../components/ReportScope';
import { useReport } from '../hooks/useReport';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const report = useReport();
  const { template, preview, sharing } = report;
  const sheet = useDisclosure<'copy' | 'edit'>();
  return (
    <Screen
      header={
        <DetailHeader
          title={template?.name ?? t('reports.report')}
          onEdit={report.isEditable ? () => sheet.open('edit') : undefined}
        />
      }
      footer={
        <View
          role="group"
          aria-label={t('reports.shareAs')}
          className="flex-row flex-wrap gap-3 lg:min-w-[420px]"
        >
          {REPORT_FORMATS.map(format => (
            <View key={format} className="grow">
              <Button
                variant={format === 'pdf' ? 'primary' : 'secondary'}
                icon={format === 'pdf' ? Share : undefined}
                label={t(`reports.formats.${format}`)}
                isBusy={sharing === format}
                isDisabled={!preview}
                onPress={() => report.share(format)}
              />
            </View>
          ))}
        </View>
      }
    >
      <ScrollBody>
        <ReportScope {...report} />
        {preview && (
          <Loaded source={preview}>{data => <Preview preview={data} />}</Loaded>
        )}
        {template && (
          <BelowTheFold>
            <View className="gap-3 lg:flex-row">
              {report.isCopyable && (
                <Button
                  variant="secondary"
                  icon={CopyPlus}
                  label={t('reportTemplates.saveAs')}
                  onPress={() => sheet.open('copy')}
                />
              )}
              <Slot name="report" props={{ template: template.key }} />
            </View>
          </BelowTheFold>
        )}
      </ScrollBody>
      {template && sheet.isOpen && (
        <TemplateSheet
          model={template}
          isNew={sheet.value === 'copy'}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
