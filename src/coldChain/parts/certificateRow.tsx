import {Badge, Row} from 'components';
import deepEqual from 'fast-deep-equal';
import {useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {selectCertificateStatus} from '../certificates';

const useStatus = (serial: string) =>
  useAppSelector(
    state => selectCertificateStatus(state, serial, Date.now()),
    deepEqual,
  );

/** Shows only while the certificate needs renewing. */
export function CertificateBadge({serial}: {serial: string}) {
  const {tone, text} = useStatus(serial);
  return tone && <Badge icon="certificate-outline" tone={tone} text={text} />;
}

export function CertificateRow({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const {tone, text} = useStatus(serial);
  return (
    <Row
      opens
      icon="certificate-outline"
      tone={tone}
      title={strings.certificates.row}
      detail={text}
      onPress={() => navigation.navigate('Certificates', {serial})}
    />
  );
}
