export { WillingnessScreen as default } from '../../features/tools/willingness/willingness-screen';
