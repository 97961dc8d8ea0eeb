export { startStandIn as default } from './standIn';
