import {useRoute} from '@react-navigation/native';
import {RestoreBanner} from 'backup/ui';
import {AlarmBanner} from 'watch/ui';
import {StorageBanner} from './storageBanner';

/** What every screen says below its header. */
export const Banners = () => (
  <>
    <AlarmBanner />
    <StorageBanner />
    {useRoute().name !== 'Backup' && <RestoreBanner />}
  </>
);
