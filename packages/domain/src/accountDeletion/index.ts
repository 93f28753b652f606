export * from './deletionCallables';
export * from './deletionForm';
