import Banner from './Banner';

/** The first `most` of the banners, which come most pressing first. Falsy entries are left out. */
export default function BannerStack({ banners, most }) {
  return banners
    .filter(Boolean)
    .slice(0, most)
    .map((banner) => <Banner key={banner.id} {...banner} />);
}
