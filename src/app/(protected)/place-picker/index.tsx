export { PlaceSearchScreen as default } from '@/components/place/PlaceSearchScreen';
