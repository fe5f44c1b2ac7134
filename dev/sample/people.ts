import type { Language } from '../../src/domain/model';

const FIRST_NAMES =
  `Adam Adrián Aidan Alberto Alex Álvaro Amir Ana André Antonio Ben Bruno Caio Callum Chloe Chris
  Daniel Darius David Diego Eduardo Elena Emeka Enzo Ethan Fábio Felipe Finn Gabriel George Gonzalo Guilherme Hannah
  Harry Héctor Hugo Ian Ibrahim Isaac Iván Jack Jamal James Javier João Joel Jorge José Josh Julia Kai Kenji Kofi
  Leo Lewis Liam Lucas Lucía Luis Manuel Mario Mateo Max Miguel Nathan Nico Noah Oliver Omar Óscar Owen Pablo Paulo
  Pedro Priya Rafael Raúl Ravi Renan Rubén Ryan Samuel Sergio Simon Sofia Theo Thiago Tom Víctor Will Yusuf`.split(
    /\s+/,
  );

const LAST_NAMES =
  `Adeyemi Aguilar Ali Almeida Alonso Araújo Bailey Barros Bennett Blanco Brooks Campbell Cardoso Carter
  Castillo Chen Clarke Costa Cruz Davies Delgado Díaz Doyle Duarte Ellis Evans Fernández Ferreira Fischer Flores
  Foster Freitas García Gil Gomes Grant Gray Hall Harris Hayes Herrera Hughes Ibáñez Jackson Jiménez Kelly Khan Kim
  Kowalski Lima Lopes Marín Marsh Martins Medina Mendes Mensah Molina Moreira Morgan Muñoz Murphy Navarro Nguyen Novak
  Nunes O’Brien Okafor Ortega Parker Patel Peña Pereira Pinto Price Quinn Ramos Reid Reyes Ribeiro Rocha Romero Rossi
  Ruiz Santos Serrano Shaw Silva Singh Soares Suárez Tanaka Teixeira Torres Turner Vargas Walsh`.split(
    /\s+/,
  );

// North America keeps 555-0100 to 555-0199 for fiction, so no sample message can reach a stranger.
const AREA_CODES =
  `201 202 203 205 206 207 208 209 210 212 213 214 215 216 217 218 219 224 225 228 229 231 234 239 240
  248 251 252 253 254 256 260 262 267 269 270 276 281 301 302 303 304 305 307 308 309 310 312 313 314`.split(
    /\s+/,
  );

/** The lists' lengths share no factor, so a name repeats only after every pair has been used. */
export const sampleName = (index: number): string =>
  `${FIRST_NAMES[(index * 37) % FIRST_NAMES.length]} ${LAST_NAMES[(index * 41) % LAST_NAMES.length]}`;

export const samplePhone = (index: number): string =>
  `+1${AREA_CODES[index % AREA_CODES.length]}5550${100 + (Math.floor(index / AREA_CODES.length + 1) % 100)}`;

export const SAMPLE_NOTES: Record<Language, string[]> = {
  en: [
    'No. 2 on the sides, scissors on top',
    'Sensitive skin: no alcohol',
    'Likes a quiet chair',
    'Low fade, keep the fringe',
    'Double crown, leave it longer',
  ],
  es: [
    'Al 2 por los lados, tijera arriba',
    'Piel sensible: sin alcohol',
    'Prefiere no charlar',
    'Degradado bajo, dejar flequillo',
    'Doble remolino, dejarlo más largo',
  ],
  pt: [
    'Máquina 2 dos lados, tesoura em cima',
    'Pele sensível: sem álcool',
    'Prefere silêncio',
    'Degradê baixo, manter a franja',
    'Dois redemoinhos, deixar mais longo',
  ],
};
