export { ChartsScreen as default } from '@/components/charts/ChartsScreen';
