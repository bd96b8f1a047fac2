import useDriveBanners from '../../hooks/live/useDriveBanners';
import BannerStack from './BannerStack';

export default function SoloBanners({ task, most }) {
  return <BannerStack banners={useDriveBanners(task)} most={most} />;
}
