export { AvailabilityEditor as default } from '../../components/availability/AvailabilityEditor';
