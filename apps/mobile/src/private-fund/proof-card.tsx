import { MAX_PROOF_MB } from '@hecang/domain/private-fund/application.schema';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { FieldError } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PickedProof } from './pick-proof';
import type { QualificationForm } from './use-qualification-form';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

const THUMBNAIL = { width: 56, height: 56 };

const formatSize = (bytes: number): string =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;

function Sources({ form }: { form: QualificationForm }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'proof' });
  return (
    <View className="flex-row gap-2">
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          label={t(source)}
          onPress={() => form.pickProof(source)}
          className="min-h-20 flex-1 items-center justify-center gap-1 rounded-xl bg-primary-tint"
        >
          <Icon glyph={icon} tone="primary" size={24} />
          <Text size="label" tone="primary">
            {t(source)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function Picked({ proof, form }: { proof: PickedProof; form: QualificationForm }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'proof' });
  return (
    <View className="min-h-20 flex-row items-center gap-3 rounded-xl bg-page py-3 pl-3">
      <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-lg bg-card">
        {proof.mimeType?.startsWith('image/') ? (
          <Image aria-hidden source={{ uri: proof.uri }} style={THUMBNAIL} />
        ) : (
          <Icon glyph={FileText} tone="primary" size={26} />
        )}
      </View>
      <View className="flex-1">
        <Text numberOfLines={2}>{proof.name ?? t('photo')}</Text>
        {proof.size !== undefined && <Caption>{formatSize(proof.size)}</Caption>}
      </View>
      {form.percentSent === undefined && (
        <IconButton icon={X} label={t('remove')} tone="muted" onPress={form.removeProof} />
      )}
    </View>
  );
}

export function ProofCard({ form }: { form: QualificationForm }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'proof' });
  return (
    <Card title={t('title')}>
      <View className="gap-2">
        <FieldError message={form.proofFault} />
        {form.proof ? <Picked proof={form.proof} form={form} /> : <Sources form={form} />}
        <Caption>{t('hint', { mb: MAX_PROOF_MB })}</Caption>
      </View>
    </Card>
  );
}
