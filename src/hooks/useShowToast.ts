import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { Toast } from '@/stores/toastStore';

export function useShowToast(): (toast: Toast) => void {
    return useStore(useServices().toastStore, (state) => state.showToast);
}
