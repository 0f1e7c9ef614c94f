import {useStore} from 'react-redux';
import type {AppStore} from '../store/createAppStore';

export const useAppStore = useStore.withTypes<AppStore>();
