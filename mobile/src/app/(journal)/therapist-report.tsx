export { TherapistReportScreen as default } from '../../features/therapist-report/therapist-report-screen';
