export { QuestionScreen as default } from '../../../../features/shifts/forms/QuestionScreen';
