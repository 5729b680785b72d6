import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './dialog.css';

interface DialogOptions {
    title: string;
    content: ReactNode;
    buttons: { label: string; style: 'cancel' | 'default' | 'destructive' }[];
}

/** Shows a system alert above the app. Resolves with false if it is cancelled or dismissed. */
export function showDialog({ title, content, buttons }: DialogOptions): Promise<boolean> {
    const dialog = document.createElement('dialog');
    dialog.className = 'system-dialog';
    dialog.role = 'alertdialog';
    dialog.ariaLabel = title;
    document.body.append(dialog);
    dialog.showModal();

    const root = createRoot(dialog);
    root.render(
        <form method="dialog">
            <h2>{title}</h2>
            <section>{content}</section>
            <footer>
                {buttons.map(({ label, style }) => (
                    <button key={style} className={style} value={style === 'cancel' ? '' : label}>
                        {label}
                    </button>
                ))}
            </footer>
        </form>,
    );

    return new Promise((resolve) => {
        dialog.addEventListener('close', () => {
            root.unmount();
            dialog.remove();
            resolve(dialog.returnValue !== '');
        });
    });
}
