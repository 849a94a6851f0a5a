import { toast } from '../../components';
import { toFailure } from '../api';

export const report = (error: unknown) => toast(toFailure(error).message, { tone: 'danger' });
