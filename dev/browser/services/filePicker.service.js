function pickAttachment() {
    return new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = '.pdf,.jpg,.jpeg,.png,.heic';
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
            const [file] = input.files;
            resolve({
                uri: URL.createObjectURL(file),
                name: file.name,
                type: file.type,
                size: file.size,
            });
        });
        input.click();
    });
}

export const filePickerService = { pickAttachment };
