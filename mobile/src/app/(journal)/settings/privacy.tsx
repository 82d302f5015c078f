export { WhatWeReadScreen as default } from '../../../features/privacy/what-we-read-screen';
