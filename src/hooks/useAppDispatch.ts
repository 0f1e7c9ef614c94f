import {useDispatch} from 'react-redux';
import type {AppStore} from '../store/createAppStore';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
