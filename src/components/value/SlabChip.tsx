import type { GradedCondition } from '../../services/api/types';
import { Chip } from '../Chip';
import { useDescribeCondition } from './useDescribeCondition';

export const SlabChip = ({ slab }: { slab: GradedCondition }) => (
  <Chip icon="shield-check" label={useDescribeCondition()(slab)} />
);
