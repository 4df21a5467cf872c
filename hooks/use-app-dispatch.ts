import { useDispatch } from 'react-redux';

import type { AppDispatch } from '@/store/root-reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
