import cell from './cell.jpg';
import circuit from './circuit.jpg';
import composition from './composition.jpg';
import countAtoms from './count-atoms.jpg';
import derivativeChain from './derivative-chain.jpg';
import dice from './dice.jpg';
import freeFall from './free-fall.jpg';
import gasVolume from './gas-volume.jpg';
import inverse from './inverse.jpg';
import meanSpeed from './mean-speed.jpg';
import minimum from './minimum.jpg';
import molarMass from './molar-mass.jpg';
import mole from './mole.jpg';
import motion from './motion.jpg';
import octagon from './octagon.jpg';
import parabola from './parabola.jpg';
import powerRule from './power-rule.jpg';
import probability from './probability.jpg';
import productRule from './product-rule.jpg';
import rightTriangle from './right-triangle.jpg';
import secondDerivative from './second-derivative.jpg';
import spelling from './spelling.jpg';
import stopping from './stopping.jpg';
import tangent from './tangent.jpg';
import triangle from './triangle.jpg';
import water from './water.jpg';

export const photos = {
  cell,
  circuit,
  composition,
  countAtoms,
  derivativeChain,
  dice,
  freeFall,
  gasVolume,
  inverse,
  meanSpeed,
  minimum,
  molarMass,
  mole,
  motion,
  octagon,
  parabola,
  powerRule,
  probability,
  productRule,
  rightTriangle,
  secondDerivative,
  spelling,
  stopping,
  tangent,
  triangle,
  water,
};
