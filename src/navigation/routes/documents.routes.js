import DocumentsScreen from '../../screens/employee/DocumentsScreen.js';
import FileViewerScreen from '../../screens/employee/FileViewerScreen.js';

export default [
    { name: 'Documents', component: DocumentsScreen },
    { name: 'FileViewer', component: FileViewerScreen, getId: ({ params }) => params.fileName },
];
