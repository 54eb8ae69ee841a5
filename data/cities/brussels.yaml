id: brussels
name: Brussels
countryCode: BE
lat: 50.8467
lon: 4.3525
timeZone: Europe/Brussels
summary: A gilded main square, Art Nouveau houses, comic strips and very good beer and chocolate reward those who look past the offices.
signatureId: brussels-grand-place
roomPrices: { backpacker: 70, comfort: 145, luxury: 380 }
districts:
  - { name: Grand-Place, lat: 50.8467, lon: 4.3525 }
  - { name: Sainte-Catherine, lat: 50.8510, lon: 4.3470 }
  - { name: Sablon, lat: 50.8405, lon: 4.3545 }
  - { name: European Quarter, lat: 50.8420, lon: 4.3790 }
  - { name: Ixelles, lat: 50.8330, lon: 4.3660 }
  - { name: Saint-Gilles, lat: 50.8280, lon: 4.3470 }
attractions:
  - id: brussels-grand-place
    name: Grand-Place
    localName: Grote Markt
    aliases: [Grand Place]
    category: architecture
    kind: square
    lat: 50.8467
    lon: 4.3525
    address: Grand-Place
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      French guns flattened the centre of Brussels in 1695, and the guilds rebuilt their halls
      within a few years, each trying to outdo the next in gilding and statues. They surround the
      Gothic town hall, whose 96-metre spire survived the bombardment. You reach the square by
      narrow lanes, so it appears all at once. Look for the trade emblems, such as the boatmen's
      gable shaped like a ship's stern.
    highlights:
      - The town hall tower
      - The Brewers' House
      - The façades floodlit at night
    tips:
      - See it twice, early in the morning and after dark.
  - id: brussels-manneken-pis
    name: Manneken Pis
    category: history
    kind: fountain
    lat: 50.8450
    lon: 4.3500
    address: Rue de l'Étuve and Rue du Chêne
    visitMinutes: 10
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The city's mascot is a bronze boy, little over half a metre tall, relieving himself on a
      street corner. Jérôme Duquesnoy made him in 1619 for a public drinking fountain, and after
      several thefts the original was moved to the city museum. Everyone is surprised by how small
      he is. On many days he is dressed in one of over a thousand costumes given by clubs and
      foreign governments.
    highlights:
      - The costume of the day
      - The Tintin mural just up Rue de l'Étuve
    tips:
      - His wardrobe has its own small museum on Rue du Chêne.
    wikidata: Q152072
  - id: brussels-atomium
    name: Atomium
    category: viewpoints
    kind: monument
    lat: 50.8949
    lon: 4.3415
    address: Place de l'Atomium 1
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 17
    hours: 'Mo-Su 10:00-18:00'
    stepFree: partial
    website: https://atomium.be
    description: >-
      Nine steel spheres, arranged as an iron crystal magnified 165 billion times, were the
      centrepiece of the World's Fair of 1958 and proved too popular to pull down. A lift climbs to
      the top one for a view over Laeken to the distant centre. Escalators inside the tubes link
      others holding displays on the fair and light installations. The 102-metre structure is at
      its most impressive from underneath.
    highlights:
      - The escalators through the tubes
      - The view from the top sphere
    tips:
      - Take metro 6 to Heysel and come early, as the lift queue grows.
      - The ticket includes the nearby Design Museum.
    wikidata: Q180901
  - id: brussels-royal-galleries
    name: Royal Saint-Hubert Galleries
    localName: Galeries Royales Saint-Hubert
    aliases: [Galeries Saint-Hubert]
    category: shopping
    kind: shops
    lat: 50.8477
    lon: 4.3549
    address: Rue du Marché aux Herbes
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    website: https://www.grsh.be
    description: >-
      One of Europe's earliest grand shopping arcades opened in 1847, two hundred metres of pink
      and cream pilasters under a curved glass roof. It still has its theatre, cinema, glove shop
      and old cafés, though chocolatiers now take most of the windows. Neuhaus, where the filled
      praline is said to have been invented in 1912, remains at its original address. It is the
      obvious refuge when it rains.
    highlights:
      - The original Neuhaus shop
      - The mirrored Tropismes bookshop
    tips:
      - Shops keep ordinary daytime hours; avoid the restaurant touts on Rue des Bouchers.
  - id: brussels-fine-arts-museums
    name: Royal Museums of Fine Arts
    localName: Musées royaux des Beaux-Arts
    aliases: [Royal Museums of Fine Arts of Belgium, Old Masters Museum]
    category: museums
    kind: gallery
    lat: 50.8417
    lon: 4.3582
    address: Rue de la Régence 3
    visitMinutes: 100
    popularity: 4
    paid: true
    price: 13
    hours: 'Tu-Fr 10:00-17:00; Sa,Su 11:00-18:00; Jan 01,May 01,Nov 01,Nov 11,Dec 25 off'
    stepFree: full
    website: https://fine-arts-museum.be
    description: >-
      The Old Masters galleries, arranged round a great pillared hall, are the place to see
      painting from the southern Netherlands without a crowd. Rogier van der Weyden and Memling
      lead to a room of Bruegel second only to Vienna's, and then to altarpieces by Rubens as tall
      as a house. David's Death of Marat is here too, because the painter ended his life in exile
      in Brussels.
    highlights:
      - Bruegel's The Fall of the Rebel Angels
      - David's The Death of Marat
      - The Rubens room
    tips:
      - A combined ticket includes the adjoining Magritte Museum.
    wikidata: Q377500
  - id: brussels-magritte-museum
    name: Magritte Museum
    localName: Musée Magritte
    category: museums
    kind: gallery
    lat: 50.8425
    lon: 4.3587
    address: Place Royale 1
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 13
    hours: 'Tu-Fr 10:00-17:00; Sa,Su 11:00-18:00; Jan 01,May 01,Nov 01,Nov 11,Dec 25 off'
    stepFree: full
    website: https://musee-magritte-museum.be
    description: >-
      René Magritte lived quietly in the Brussels suburbs, painting his impossible scenes in a
      suit. The largest collection of his work fills three darkened floors on Place Royale and is
      followed from the top down. Along with the birds made of sky and the night streets under
      daylight clouds, it shows his advertising work, home movies and a brief, deliberately crude
      period. Several of the best-known images are abroad.
    highlights:
      - The Empire of Light
      - The Return
    tips:
      - Book a slot at weekends; his former house in Jette is a separate museum.
  - id: brussels-mont-des-arts
    name: Mont des Arts
    localName: Kunstberg
    category: viewpoints
    kind: garden
    lat: 50.8438
    lon: 4.3567
    address: Mont des Arts
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A formal garden and broad flights of steps link the merchants' lower town to the royal
      quarter on the hill. From the top, the clipped hedges and an equestrian statue of Albert I
      line up with the spire of the town hall, making the best-known view in Brussels. The national
      library and several museums stand round it, and buskers and students take over the steps at
      sunset.
    highlights:
      - The view towards the town hall
      - The carillon clock with its historical figures
    tips:
      - The steps face north-west, so summer evenings have the best light.
  - id: brussels-cathedral
    name: Cathedral of St Michael and St Gudula
    localName: Cathédrale Saints-Michel-et-Gudule
    category: architecture
    kind: church
    lat: 50.8478
    lon: 4.3601
    address: Place Sainte-Gudule
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Mo-Sa 08:00-18:00; Su 13:00-18:00'
    stepFree: partial
    website: https://www.cathedralisbruxellensis.be
    description: >-
      Belgium's royal weddings and funerals take place in this pale Gothic church, begun in the
      1220s and finished three centuries later with two square towers. Statues of the apostles
      stand against the pillars of the nave. The transept windows, designed by Bernard van Orley
      for Charles V, are among the best Renaissance glass in Europe, and the oak pulpit shows Adam
      and Eve being chased from Eden by a skeleton.
    highlights:
      - The transept windows
      - The Baroque pulpit of 1699
    tips:
      - The Romanesque remains and the treasury each charge a few euros.
  - id: brussels-comics-art-museum
    name: Comics Art Museum
    localName: Centre belge de la bande dessinée
    aliases: [Belgian Comic Strip Center]
    category: museums
    kind: museum
    lat: 50.8513
    lon: 4.3602
    address: Rue des Sables 20
    visitMinutes: 80
    popularity: 3
    paid: true
    price: 14
    hours: 'Tu-Su 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.comicscenter.net
    description: >-
      Belgium gave the world Tintin, the Smurfs and Lucky Luke, and takes the comic strip
      seriously. The museum shows original drawings and explains how a page goes from script to
      print. It involves more reading than young children will want. Half the appeal is the
      building, a fabric warehouse of 1906 by Victor Horta, with a glass roof, iron balustrades and
      a red and white moon rocket by the stairs.
    highlights:
      - Horta's entrance hall
      - The displays on Hergé and Peyo
    tips:
      - The hall and bookshop can be seen without a ticket.
  - id: brussels-musical-instruments-museum
    name: Musical Instruments Museum
    localName: Musée des Instruments de Musique
    aliases: [MIM]
    category: museums
    kind: museum
    lat: 50.8428
    lon: 4.3590
    address: Rue Montagne de la Cour 2
    visitMinutes: 80
    popularity: 3
    paid: true
    price: 15
    hours: 'Tu-Fr 09:30-17:00; Sa,Su 10:00-17:00; Jan 01,May 01,Nov 01,Nov 11,Dec 25 off'
    stepFree: partial
    website: https://www.mim.be
    description: >-
      The former Old England department store, a confection of black iron and glass from 1899,
      displays over a thousand instruments. An audio guide lets you hear many of them as you look,
      from Flemish harpsichords and village bagpipes to Tibetan horns. Adolphe Sax, who was born in
      Dinant and trained in Brussels, is represented by early saxophones and some many-belled
      inventions that never caught on.
    highlights:
      - The Art Nouveau façade
      - The instruments of Adolphe Sax
    tips:
      - Use the audio guide, as the cases mean little in silence.
  - id: brussels-horta-museum
    name: Horta Museum
    localName: Musée Horta
    category: architecture
    kind: building
    lat: 50.8243
    lon: 4.3555
    address: Rue Américaine 27
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 14
    hours: 'Tu-Fr 14:00-17:30; Sa,Su 11:00-17:30; Jan 01,May 01,Jul 21,Dec 25 off'
    stepFree: none
    website: https://www.hortamuseum.be
    description: >-
      Victor Horta, the architect who did most to invent Art Nouveau, built this house and studio
      for himself between 1898 and 1901. He designed everything, down to the door handles and
      hinges. Rooms open off a central staircase that grows lighter as it rises to a curved
      skylight of amber glass, flanked by mirrors. It is small, and the best chance to get inside
      the style for which Brussels is known.
    highlights:
      - The top of the staircase
      - The dining room of white glazed brick
    tips:
      - Book a time slot; photography is not allowed.
  - id: brussels-sablon
    name: Sablon
    localName: Zavel
    aliases: [Place du Grand Sablon]
    category: food
    kind: square
    lat: 50.8411
    lon: 4.3545
    wide: true
    address: Place du Grand Sablon
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-18:30'
    stepFree: partial
    description: >-
      The smartest square in the old town is the place to compare Belgian chocolate, with Wittamer,
      Pierre Marcolini and several rivals within a few doors of each other. Antique dealers fill
      the side streets and set up stalls at weekends. At the top stands the late Gothic church of
      the crossbowmen's guild, and across the road a small garden is ringed by 48 bronze statuettes
      of the city's trades.
    highlights:
      - Pralines bought by the piece
      - Notre-Dame du Sablon
      - The Petit Sablon garden
    tips:
      - The antiques market runs on Saturday and Sunday.
  - id: brussels-marolles-flea-market
    name: Marolles Flea Market
    localName: Place du Jeu de Balle
    category: shopping
    kind: market
    lat: 50.8370
    lon: 4.3457
    address: Place du Jeu de Balle
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Fr 09:00-14:00; Sa,Su 09:00-15:00'
    stepFree: partial
    description: >-
      Every morning of the year the contents of cleared houses are tipped on to blankets and into
      cardboard boxes on this cobbled square in the old working-class quarter. Expect crockery,
      lamps, records and strangers' family photographs, with the occasional real find. Cafés round
      the edge serve soup and beer to the dealers, and Rue Blaes and Rue Haute have tidier shops
      for those who prefer not to dig.
    highlights:
      - Rummaging through the boxes
      - The free lift up to the view at Place Poelaert
    tips:
      - Bring cash and haggle; prices drop towards closing time.
  - id: brussels-sainte-catherine
    name: Place Sainte-Catherine
    localName: Sint-Katelijneplein
    category: food
    kind: restaurants
    lat: 50.8506
    lon: 4.3475
    wide: true
    address: Place Sainte-Catherine and Quai aux Briques
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 11:00-23:00'
    stepFree: partial
    description: >-
      Boats once unloaded fish here, and although the docks were filled in long ago, the old quays
      behind the church of Sainte-Catherine are still lined with seafood restaurants. This is a far
      better place for mussels and chips than the lanes by the Grand-Place. At lunchtime people
      stand at a fishmonger's pavement counter for soup and shrimp croquettes, and Rue de Flandre
      has smaller, newer bistros.
    highlights:
      - Grey shrimp croquettes
      - Mussels, best from September to spring
    tips:
      - Many kitchens close between lunch and dinner, and some on Monday.
  - id: brussels-saint-gery
    name: Saint-Géry
    localName: Sint-Goriks
    aliases: [Halles Saint-Géry]
    category: nightlife
    kind: bars
    lat: 50.8480
    lon: 4.3472
    wide: true
    address: Place Saint-Géry
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Brussels began on an island in the river Senne at this spot, though the river has since been
      buried. A brick market hall of 1881 stands in the middle of the square, and bar terraces fill
      the pavements all round it on any dry evening. It is a good place to try a sour gueuze or a
      Trappist ale among locals. The gay bars of Rue du Marché au Charbon are close by.
    highlights:
      - The obelisk inside the market hall
      - A glass of Brussels gueuze
    tips:
      - Check the strength on the menu, as many beers exceed 8 per cent.
  - id: brussels-cinquantenaire
    name: Cinquantenaire Park
    localName: Parc du Cinquantenaire
    aliases: [Jubelpark]
    category: nature
    kind: gate
    lat: 50.8405
    lon: 4.3929
    wide: true
    address: Avenue de la Joyeuse Entrée
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Leopold II laid out this park for the fiftieth anniversary of Belgian independence in 1880,
      and later added the triple arch, paid for with his profits from the Congo. The exhibition
      halls on either side now hold large museums of vintage cars, military aircraft, and art and
      antiquities. Office workers from the European institutions jog and picnic on the lawns, which
      are a short walk from Schuman metro.
    highlights:
      - The arch and its bronze chariot
      - The car collection at Autoworld
    tips:
      - The museums charge separately, and two of the three close on Monday.
  - id: brussels-parlamentarium
    name: Parlamentarium
    aliases: [European Parliament]
    category: museums
    kind: building
    lat: 50.8400
    lon: 4.3742
    address: Place du Luxembourg 100
    visitMinutes: 80
    popularity: 2
    paid: false
    hours: 'Mo 13:00-18:00; Tu-Fr 09:00-18:00; Sa,Su 10:00-18:00; Jan 01,May 01,Nov 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: full
    website: https://visiting.europarl.europa.eu
    description: >-
      The European Parliament's visitor centre explains how the Union grew out of the ruins of 1945
      and how its laws are made, through a handset that speaks all 24 official languages. It is
      naturally on the side of its subject, but well made and free. Book online and bring
      identification for the security check. The debating chamber next door can be visited on
      weekdays with a separate reservation.
