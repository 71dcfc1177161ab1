export { LogbookScreen as default } from '@/components/review/LogbookScreen';
