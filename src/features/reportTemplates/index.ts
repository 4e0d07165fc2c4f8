export { TemplateSheet } from './components/TemplateSheet';
export { useTemplates, type Template } from './hooks/useTemplates';
