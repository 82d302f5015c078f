export * from './csv';
export * from './page/page';
export * from './range';
export * from './report';
