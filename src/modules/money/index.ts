export { MoneyField } from './MoneyField';
