export { WorryDetailScreen as default } from '../../../../features/worries/detail/worry-detail-screen';
