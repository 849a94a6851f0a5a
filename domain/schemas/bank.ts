import { string, type InferType, type TestContext } from 'yup';
import { bankNumbersOf, bare } from '../bankNumbers';
import { shape, text, words } from './fields';

// These two are stored and mailed, so an account number typed into one must not get through.
const name = () =>
  words(100)
    .test('name', 'Only the name goes here', (value) => !/\d{8}/.test(bare(String(value))))
    .required();

/** The shape alone, for where the store's country is not known yet. */
export const bankDetailsSchema = shape({
  holder: name(),
  bankName: name(),
  accountNumber: words(60).required(),
  routingCode: text(40).nullable(),
});

export type BankDetails = InferType<typeof bankDetailsSchema>;

export function bankDetailsSchemaFor(country: string) {
  const check = (which: 'account' | 'routing') => (typed: unknown, context: TestContext) => {
    const numbers = bankNumbersOf(country, (context.parent as BankDetails).accountNumber);
    const number = bare(typeof typed === 'string' ? typed : '');
    if (number === '') {
      const mayBeEmpty = which === 'routing' && !numbers.routing.required;
      return mayBeEmpty || context.createError({ message: 'Required' });
    }
    const { isValid, problem } = numbers[which];
    return isValid(number) || context.createError({ message: problem });
  };
  return bankDetailsSchema.shape({
    accountNumber: words(60).required().test('account', check('account')),
    routingCode: text(40).nullable().test('routing', check('routing')),
  });
}

/** Where Stripe sends the owner after the identity check. */
export const identityCheckSchema = shape({ returnTo: string().oneOf(['browser', 'phone']) });
