id: oaxaca
name: Oaxaca
countryCode: MX
lat: 17.0620
lon: -96.7245
timeZone: America/Mexico_City
summary: A highland city of green stone churches and painted streets, known for mole, mezcal, Zapotec ruins and craft villages.
signatureId: oaxaca-santo-domingo
roomPrices: { backpacker: 600, comfort: 1900, luxury: 6000 }
districts:
  - { name: Centro, lat: 17.0610, lon: -96.7250 }
  - { name: Santo Domingo, lat: 17.0660, lon: -96.7232 }
  - { name: Jalatlaco, lat: 17.0672, lon: -96.7155 }
  - { name: Xochimilco, lat: 17.0745, lon: -96.7225 }
  - { name: Reforma, lat: 17.0780, lon: -96.7130 }
attractions:
  - id: oaxaca-monte-alban
    name: Monte Albán
    category: history
    kind: ruins
    lat: 17.0439
    lon: -96.7676
    wide: true
    address: Carretera a Monte Albán
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 210
    hours: 'Mo-Su 08:00-17:00'
    stepFree: partial
    website: https://www.inah.gob.mx
    description: >-
      The Zapotecs levelled a mountain top around 500 BC and ruled the valleys from it for more
      than a thousand years. Stepped platforms enclose a grassy plaza three hundred metres long,
      with a ball court, an arrow-shaped building thought to be an observatory, and early carvings
      of contorted captives. The setting, four hundred metres above the city with views on every
      side, is as impressive as the ruins.
    highlights:
      - The plaza from the North Platform
      - The Danzantes carvings
      - The ball court
    tips:
      - Shuttle buses run from the centre and take about half an hour.
      - Go at opening, before the heat; last entry is about 16:00.
  - id: oaxaca-santo-domingo
    name: Church of Santo Domingo
    localName: Templo de Santo Domingo de Guzmán
    category: architecture
    kind: church
    lat: 17.0657
    lon: -96.7231
    address: Macedonio Alcalá and Gurrión
    visitMinutes: 35
    popularity: 5
    paid: false
    hours: 'Mo-Su 07:00-13:00,16:00-19:30'
    stepFree: partial
    description: >-
      Behind a sturdy front built to withstand earthquakes, almost every surface of this Dominican
      church is covered in gilded and painted plasterwork. Look up just inside the door, where the
      family tree of St Dominic spreads over the ceiling as a vine. The Rosary Chapel is richer
      still. The forecourt, planted with agaves, is the town's meeting place and the start of
      wedding parades with giant puppets.
    highlights:
      - The family tree on the entrance vault
      - The Rosary Chapel
    tips:
      - It shuts for the early afternoon, and weddings fill most of Saturday.
  - id: oaxaca-museum-of-oaxacan-cultures
    name: Museum of Oaxacan Cultures
    localName: Museo de las Culturas de Oaxaca
    category: museums
    kind: museum
    lat: 17.0662
    lon: -96.7233
    address: Macedonio Alcalá, beside Santo Domingo
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 210
    hours: 'Tu-Su 10:00-18:00; Mo off'
    stepFree: partial
    website: https://www.inah.gob.mx
    description: >-
      The huge monastery attached to Santo Domingo, long used as a barracks, now traces the
      region's history through its cells and vaulted corridors. Its treasure is the Mixtec hoard
      found in Tomb 7 at Monte Albán in 1932: gold pectorals, carved jaguar bones and a skull
      covered in turquoise. The building is half the pleasure, with windows that frame the cactus
      garden and the mountains.
    highlights:
      - The Tomb 7 treasure
      - The main cloister
      - The Burgoa library
    tips:
      - Labels are mostly in Spanish.
      - It means more after you have seen Monte Albán.
  - id: oaxaca-zocalo
    name: Zócalo and Cathedral
    localName: Plaza de la Constitución
    category: history
    kind: square
    lat: 17.0606
    lon: -96.7253
    address: Plaza de la Constitución, Centro
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Great laurel trees shade the main square, which has an iron bandstand in the middle and
      arcades of cafés round the edge. Shoe shiners, balloon sellers, marimba players and political
      protesters all claim their share of it. The squat cathedral at the north-west corner, rebuilt
      in the eighteenth century after earthquakes, has a finely carved front in the local green
      stone. Take a table and watch.
    highlights:
      - The cathedral's carved façade
      - Band music and dancing in the early evening
    tips:
      - Have a drink under the arcades but eat elsewhere.
  - id: oaxaca-20-de-noviembre-market
    name: 20 de Noviembre Market
    localName: Mercado 20 de Noviembre
    category: food
    kind: market
    lat: 17.0577
    lon: -96.7272
    address: 20 de Noviembre and Aldama
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: 'Mo-Su 07:00-21:00'
    stepFree: partial
    description: >-
      This is the market for eating rather than shopping. Rows of counters serve black mole,
      tlayudas the size of steering wheels and bowls of hot chocolate with egg-yolk bread for
      dipping. On the east side is the smoke-filled Pasillo de Humo, where you choose thin-cut
      beef, pork or chorizo by weight, watch it grilled over charcoal and eat it at shared tables
      with tortillas and salsas.
    highlights:
      - Grilled tasajo in the Pasillo de Humo
      - Hot chocolate with pan de yema
    tips:
      - Tortillas, salsas and drinks are each charged separately; bring cash.
  - id: oaxaca-benito-juarez-market
    name: Benito Juárez Market
    localName: Mercado Benito Juárez
    category: food
    kind: market
    lat: 17.0589
    lon: -96.7267
    address: Las Casas and Flores Magón
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: 'Mo-Su 07:00-20:00'
    stepFree: partial
    description: >-
      A block south of the Zócalo, the city's old covered market has been trading since the 1890s.
      Narrow aisles are stacked with balls of stringy quesillo cheese, tubs of mole paste, dried
      chillies, leather sandals and palm baskets, and women at the doors sell toasted grasshoppers
      by the scoop. Try tejate, a cold maize and cacao drink with a thick foam that long predates
      the Spanish.
    highlights:
      - A gourd of tejate
      - Chapulines with lime and chilli
    tips:
      - Stalls will let you taste mole pastes before you buy.
  - id: oaxaca-ethnobotanical-garden
    name: Ethnobotanical Garden
    localName: Jardín Etnobotánico de Oaxaca
    category: nature
    kind: garden
    lat: 17.0667
    lon: -96.7219
    address: Reforma and Constitución
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 50
    hours: 'Mo-Sa 10:00-15:30; Su off'
    stepFree: partial
    description: >-
      The artist Francisco Toledo led the campaign that saved the monastery grounds behind Santo
      Domingo from becoming a hotel and car park. They now hold only plants from Oaxaca state, set
      out in zigzag beds to show how people have used them, from the wild ancestor of maize to the
      prickly pears that feed cochineal insects. Walls of organ cactus are reflected in a still
      pool.
    highlights:
      - The organ cactus avenue
      - The giant barrel cactus
    tips:
      - Entry is only with a guided group; times change, so check the gate the day before and queue early.
  - id: oaxaca-macedonio-alcala-street
    name: Macedonio Alcalá Street
    localName: Andador Turístico
    category: shopping
    kind: street
    lat: 17.0638
    lon: -96.7238
    wide: true
    address: Calle Macedonio Alcalá
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The traffic-free street that climbs gently from the cathedral to Santo Domingo is the spine
      of the old town, paved in green stone and lined with colonial houses painted ochre, red and
      blue. Their courtyards hold galleries, bookshops and the better craft shops, selling black
      pottery, embroidery and prints. Towards dusk it fills with strolling families, corn sellers
      and, as often as not, a brass band.
    highlights:
      - Printmakers' workshops in the side streets
      - The graphic arts institute founded by Francisco Toledo
    tips:
      - Most shops open from about 10:00 to 20:00.
  - id: oaxaca-mezcal-bars
    name: Mezcal bars of the Centro
    localName: Mezcalerías
    category: nightlife
    kind: bars
    lat: 17.0655
    lon: -96.7247
    wide: true
    address: García Vigil, Allende and Murguía streets
    visitMinutes: 100
    popularity: 4
    paid: false
    hours: 'Mo-Su 17:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      Most of Mexico's mezcal is made in this state, and the streets round Santo Domingo are the
      place to learn about it. Tiny tasting rooms pour small-batch spirits labelled by village,
      maker and species of agave, and staff will happily explain how wild tobalá differs from
      everyday espadín. Several roof terraces nearby mix cocktails with a view of the floodlit
      church towers.
    highlights:
      - A flight of three different agaves
      - A roof terrace facing Santo Domingo
    tips:
      - Sip slowly, as it is often near 50 per cent alcohol.
      - Some tasting rooms take bookings only.
  - id: oaxaca-jalatlaco
    name: Jalatlaco
    localName: Barrio de Jalatlaco
    category: neighbourhoods
    kind: street
    lat: 17.0672
    lon: -96.7155
    wide: true
    address: Calle Aldama and Calle Hidalgo, Jalatlaco
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The old tanners' quarter, a quarter of an hour's walk east of Santo Domingo, is a handful of
      cobbled lanes round the stone church of San Matías. Its low houses have become a gallery of
      murals, many of them skeletons and marigolds painted for the Day of the Dead, with paper
      bunting strung overhead. Small cafés and bakeries make it a good place for a slow breakfast.
    highlights:
      - Murals along Calle Aldama
      - The church of San Matías
    tips:
      - Morning light is best, and the streets are empty then.
  - id: oaxaca-basilica-of-la-soledad
    name: Basilica of La Soledad
    localName: Basílica de Nuestra Señora de la Soledad
    category: architecture
    kind: church
    lat: 17.0637
    lon: -96.7304
    address: Avenida Independencia 107
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Mo-Su 07:00-19:00'
    stepFree: partial
    description: >-
      Oaxaca's patron, a Virgin in black velvet and a gold crown, is kept in this church of 1690,
      built where a mule carrying her image is said to have lain down and refused to move. The
      carved front stands forward like a folding screen. On the terrace beside it, long-established
      stalls sell water ices in flavours such as burnt milk, prickly pear and rose petal.
    highlights:
      - The sculpted façade
      - Ices in the Jardín Sócrates
    tips:
      - Her feast on 18 December brings large crowds.
  - id: oaxaca-textile-museum
    name: Textile Museum of Oaxaca
    localName: Museo Textil de Oaxaca
    category: museums
    kind: museum
    lat: 17.0604
    lon: -96.7220
    address: Hidalgo 917
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: 'Mo-Sa 10:00-20:00; Su 10:00-18:00'
    stepFree: partial
    website: https://museotextildeoaxaca.org
    description: >-
      A restored eighteenth-century mansion shows a few dozen pieces at a time from a collection of
      thousands, mostly the huipil tunics and shawls of Oaxaca's indigenous communities. The
      changing displays explain backstrap looms and dyes made from indigo, cochineal and sea
      snails. A short visit trains your eye before you go shopping, and the museum's own shop sells
      good work by named weavers.
  - id: oaxaca-tule-tree
    name: Tule Tree
    localName: Árbol del Tule
    category: nature
    kind: park
    lat: 17.0465
    lon: -96.6361
    address: Santa María del Tule
    visitMinutes: 30
    popularity: 3
    paid: true
    price: 20
    hours: 'Mo-Su 08:00-18:00'
    stepFree: full
    description: >-
      The Montezuma cypress in this village churchyard has the stoutest trunk of any tree in the
      world, some forty metres round, and is probably well over a thousand years old. It makes the
      church beside it look like a toy. Local children point out lions, elephants and crocodiles in
      the gnarled bark for a tip. It is a short stop, ten kilometres east of the city.
    highlights:
      - The walk right round the trunk
      - Empanadas in the village market
    tips:
      - Combine it with Teotitlán del Valle, further along the same road.
  - id: oaxaca-teotitlan-del-valle
    name: Teotitlán del Valle
    category: shopping
    kind: shops
    lat: 17.0290
    lon: -96.5200
    wide: true
    address: Avenida Juárez, Teotitlán del Valle
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-18:00'
    stepFree: partial
    description: >-
      Nearly every household in this Zapotec-speaking village weaves wool rugs, and many open their
      workshops to callers. A visit usually includes carding and spinning, and a demonstration of
      how crushed cochineal turns from crimson to orange with a squeeze of lime. Buying here puts
      the money in the weaver's hand. The church has carved stones from an older Zapotec temple set
      into its walls.
    highlights:
      - A natural dye demonstration
      - Zapotec stones in the church walls
    tips:
      - It is about 40 minutes by taxi; bring cash for smaller workshops.
  - id: oaxaca-tlacolula-market
    name: Tlacolula Sunday Market
    localName: Mercado de Tlacolula
    category: food
    kind: market
    lat: 16.9545
    lon: -96.4775
    wide: true
    address: Town centre, Tlacolula de Matamoros
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: 'Su 07:00-17:00'
    stepFree: partial
    description: >-
      Every Sunday the villages of the eastern valley come down to trade, and tarpaulins cover
      street after street of this small town. Women in flowered aprons and headscarves sell live
      turkeys, red clay pots, chillies and grinding stones, and you will hear as much Zapotec as
      Spanish. The indoor hall is the place for goat barbacoa and sweet bread. Little of it is
      aimed at tourists.
    highlights:
      - Barbacoa with its broth
      - The ornate side chapel of the parish church
    tips:
      - Ask before photographing anyone, and keep your wallet in a front pocket.
