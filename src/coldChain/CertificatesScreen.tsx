import {formatCertificateDate, latestEntries} from 'analysis/coldChain';
import {Button, Card, EmptyState, Page, Row} from 'components';
import {useAppSelector} from 'hooks';
import {NotificationsBanner} from 'monitors/ui';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {CertificateBadge} from './parts/certificateRow';
import {certificates} from './state';

const words = strings.certificates;

export function CertificatesScreen({
  navigation,
  route,
}: ScreenProps<'Certificates'>) {
  const {serial} = route.params;
  const all = latestEntries(
    useAppSelector(state => certificates.of(state, serial)),
  );
  const open = (id?: string) =>
    navigation.navigate('Certificate', {serial, id});
  return (
    <Page
      footer={<Button icon="plus" title={words.add} onPress={() => open()} />}>
      {all.length === 0 ? (
        <EmptyState
          icon="certificate-outline"
          title={words.emptyTitle}
          text={words.emptyText}
        />
      ) : (
        <>
          <NotificationsBanner />
          <CertificateBadge serial={serial} />
          <Card flush>
            {all.map(({id, withdrawn, ...one}) => (
              <Row
                key={id}
                opens={!withdrawn}
                icon={withdrawn ? 'cancel' : 'certificate-outline'}
                title={one.number}
                detail={
                  withdrawn
                    ? words.withdraw.done(one.initials, withdrawn)
                    : words.detail(
                        one.laboratory,
                        strings.report.span(
                          formatCertificateDate(one.date),
                          formatCertificateDate(one.expiry),
                        ),
                      )
                }
                onPress={withdrawn ? undefined : () => open(id)}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}
