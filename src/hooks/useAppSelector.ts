import {useSelector} from 'react-redux';
import type {RootState} from '../store/createAppStore';

export const useAppSelector = useSelector.withTypes<RootState>();
