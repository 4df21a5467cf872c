import { useSelector } from 'react-redux';

import type { RootState } from '@/store/root-reducer';

export const useAppSelector = useSelector.withTypes<RootState>();
