export { RegionScreen as default } from '../../screens/settings/region-screen';
