import { approveQualification, rejectQualification } from '@hecang/api-client/qualification-review';
import { THRESHOLDS, type Application } from '@hecang/domain/private-fund/application.schema';
import { Button, Flex, Image, Modal, theme } from 'antd';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionButton } from '../ui/action-button';
import { timeText } from '../ui/format';
import { ReasonDialog } from '../ui/reason-dialog';
import { ApplicantFacts } from './applicant-facts';

interface Props {
  application: Application;
  onClose: () => void;
}

function Proof({ id, proofType }: Application): ReactNode {
  const { token } = theme.useToken();
  const url = `/staff/hnw/applications/${id}/proof`;
  const isPdf = proofType === 'application/pdf';
  const frame = {
    padding: 16,
    background: token.colorBgLayout,
    borderRadius: token.borderRadiusLG,
  };
  return (
    <Flex vertical align="center" gap={12} style={frame}>
      {!isPdf && (
        <Image src={url} alt="证明材料" style={{ maxHeight: 340, objectFit: 'contain' }} />
      )}
      <Button href={url} download icon={<Download size={16} />}>
        {isPdf ? '下载 PDF 证明' : '下载原图'}
      </Button>
    </Flex>
  );
}

function Verdicts({ application: { id }, onClose }: Props): ReactNode {
  return (
    <Flex justify="end" gap={8}>
      <ReasonDialog
        label="驳回"
        danger
        done="已驳回"
        consequence="申请人会看到这里写的原因，并可以重新提交。"
        onSubmit={(reason) => rejectQualification(id, reason).then(onClose)}
      />
      <ActionButton
        type="primary"
        confirm="材料属于本人且达到门槛？通过后不能撤销。"
        done="已通过"
        action={() => approveQualification(id).then(onClose)}
      >
        通过认证
      </ActionButton>
    </Flex>
  );
}

export function ReviewDialog(props: Props): ReactNode {
  const { id, userId, basis, status, createdAt } = props.application;
  return (
    <Modal
      open
      width={720}
      title={`认证申请 ${id}`}
      footer={status === 'pending' ? <Verdicts {...props} /> : null}
      onCancel={props.onClose}
    >
      <ApplicantFacts
        userId={userId}
        more={{ 须证明: THRESHOLDS[basis], 提交时间: timeText(createdAt) }}
      />
      <Proof {...props.application} />
    </Modal>
  );
}
