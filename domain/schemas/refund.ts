import { string } from 'yup';
import { cents, shape, words } from './fields';

export const refundSchema = shape({
  amountCents: cents().moreThan(0, 'Must be more than nothing').required(),
  reason: words(500).required(),
});

export const paymentReportSchema = shape({
  status: string().oneOf(['failed', 'disputed']).required(),
});
