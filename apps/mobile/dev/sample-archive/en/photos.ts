import cell from './cell.jpg';
import circuit from './circuit.jpg';
import composition from './composition.jpg';
import mole from './mole.jpg';
import motion from './motion.jpg';
import parabola from './parabola.jpg';
import probability from './probability.jpg';
import rightTriangle from './right-triangle.jpg';
import spelling from './spelling.jpg';
import triangle from './triangle.jpg';

export const photos = {
  cell,
  circuit,
  composition,
  mole,
  motion,
  parabola,
  probability,
  rightTriangle,
  spelling,
  triangle,
};
