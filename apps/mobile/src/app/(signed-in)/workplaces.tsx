export { WorkplacesScreen as default } from '../../features/workplaces/WorkplacesScreen';
